// Farmland in North Dakota. A ring is a list of "lat,lng" pairs, and `ageDays` is the time since the last edit.
export const SAMPLE_FOLDERS = [
  {
    plots: [
      {
        name: "North field",
        color: "amber",
        ageDays: 0,
        photoCount: 2,
        note: "Spring wheat. The low corner by the lake stays wet until May.",
        ring: "47.022913,-99.174935 47.022954,-99.164483 47.019429,-99.164424 47.019388,-99.170600 47.019591,-99.174044 47.021455,-99.175647",
      },
      {
        name: "Creek pasture",
        color: "green",
        ageDays: 1,
        source: "gps",
        accuracyM: 3.2,
        ring: "47.019186,-99.173094 47.019226,-99.164483 47.016187,-99.164424 47.015741,-99.166087 47.015823,-99.174757 47.017403,-99.174816",
      },
      {
        name: "Soybeans east",
        color: "violet",
        ageDays: 6,
        photoCount: 1,
        note: "The slough is left out of the seed order.",
        ring: "47.027289,-99.153735 47.026195,-99.147322 47.023116,-99.145540 47.023116,-99.153735",
        holeRings: [
          "47.024291,-99.152548 47.024899,-99.151360 47.025425,-99.149697 47.025588,-99.148391 47.024453,-99.148628 47.023562,-99.149697 47.023643,-99.151597",
        ],
      },
      {
        name: "Home block",
        color: "pink",
        ageDays: 8,
        ring: "47.012216,-99.167631 47.014242,-99.167631 47.014242,-99.171787 47.015498,-99.171787 47.015498,-99.164483 47.012216,-99.164483",
      },
      {
        name: "Orchard",
        color: "cyan",
        ageDays: 22,
        note: "48 apple trees, planted in 2019.",
        ring: "47.008651,-99.181526 47.010271,-99.180338 47.008651,-99.179032",
      },
      {
        name: "Lake fence",
        color: "blue",
        ageDays: 30,
        kind: "line",
        note: "Four strands, a post every 4 m.",
        ring: "47.015377,-99.181407 47.012622,-99.181526 47.010596,-99.180932 47.010920,-99.177726 47.012216,-99.175825 47.014242,-99.175707",
      },
    ],
  },
  {
    projectName: "Lakeside lease",
    folderName: "Cropland",
    plots: [
      {
        name: "South quarter",
        color: "green",
        ageDays: 12,
        source: "imported",
        ring: "47.008286,-99.164246 47.008286,-99.156229 47.007273,-99.156348 47.005733,-99.154567 47.004275,-99.154567 47.004275,-99.162286 47.005895,-99.164246",
        holeRings: [
          "47.007840,-99.161455 47.008002,-99.160624 47.006706,-99.160089 47.006301,-99.160861 47.006868,-99.161395",
        ],
      },
      {
        name: "Canola strip",
        color: "amber",
        ageDays: 14,
        source: "imported",
        ring: "47.012784,-99.153735 47.013432,-99.150885 47.014647,-99.148628 47.013918,-99.145778 47.010677,-99.147678 47.008570,-99.147322 47.008570,-99.151479 47.010353,-99.153735",
      },
    ],
  },
  {
    projectName: "Lakeside lease",
    folderName: "Hay",
    plots: [
      {
        name: "Alfalfa",
        color: "cyan",
        ageDays: 15,
        ring: "47.008246,-99.145065 47.008246,-99.140315 47.005895,-99.140790 47.004275,-99.140077 47.004275,-99.145065 47.006544,-99.144353",
      },
    ],
  },
  {
    projectName: "Farmyard",
    folderName: "Roofs",
    plots: [
      {
        name: "Machine shed",
        color: "blue",
        ageDays: 40,
        roofPitchDeg: 18.43,
        note: "Quote for new steel panels.",
        ring: "47.034319,-99.151241 47.034319,-99.150529 47.034177,-99.150529 47.034177,-99.151241",
      },
    ],
  },
];
