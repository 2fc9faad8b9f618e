import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useSettings } from "../../state/AppContext";

/** Shows the setting `settingName`, and opens a sheet of its `options`, each a `{ value, title, subtitle? }`. */
export function ChoiceRow({ settingName, title, options, ...rowProps }) {
  const { chooseOption } = useOverlays();
  const selectedValue = useSettings((settings) => settings[settingName]);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  async function changeSetting() {
    const value = await chooseOption({ title, options, selectedValue });
    if (value) {
      updateSettings({ [settingName]: value });
    }
  }

  const selectedOption = options.find(({ value }) => value === selectedValue);
  return <OptionRow title={title} subtitle={selectedOption.title} onPress={changeSetting} {...rowProps} />;
}
