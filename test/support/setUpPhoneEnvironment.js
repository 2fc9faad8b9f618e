import "react-native-gesture-handler/jestSetup";
import "./decodeTextAsOnPhone";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The icon font counts as loaded, so that an icon does not update itself after its test has ended.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
