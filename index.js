import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import App from "./App";
import { PremiumBanner } from "./src/components/premium/PremiumBanner";
import { createNativePlatform } from "./src/platform/createNativePlatform";

const platform = { ...createNativePlatform(), AdBanner: PremiumBanner };

registerRootComponent(() => <App platform={platform} />);
