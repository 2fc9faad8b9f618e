import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import App from "../../App";
import { createNativePlatform } from "../../src/platform/createNativePlatform";
import { createDevelopmentBilling } from "../fakeBilling";
import { PlaceholderAdBanner } from "../PlaceholderAdBanner";

const platform = { ...createNativePlatform(), billing: createDevelopmentBilling(), AdBanner: PlaceholderAdBanner };

registerRootComponent(() => <App platform={platform} />);
