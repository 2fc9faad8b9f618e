import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AboutScreen } from "./About/AboutScreen";
import { BackupScreen } from "./Backup/BackupScreen";
import { DetailScreen } from "./Detail/DetailScreen";
import { ExportScreen } from "./Export/ExportScreen";
import { HelpScreen } from "./Help/HelpScreen";
import { ImportScreen } from "./Import/ImportScreen";
import { LayerEditorScreen } from "./Layers/LayerEditorScreen";
import { LayersScreen } from "./Layers/LayersScreen";
import { LegalScreen } from "./Legal/LegalScreen";
import { FolderScreen } from "./Library/FolderScreen";
import { LibraryScreen } from "./Library/LibraryScreen";
import { ProjectScreen } from "./Library/ProjectScreen";
import { LibraryMapScreen } from "./LibraryMap/LibraryMapScreen";
import { MapScreen } from "./Map/MapScreen";
import { NewRegionScreen } from "./OfflineMaps/NewRegionScreen";
import { OfflineMapsScreen } from "./OfflineMaps/OfflineMapsScreen";
import { PhotoViewerScreen } from "./PhotoViewer/PhotoViewerScreen";
import { PremiumScreen } from "./Premium/PremiumScreen";
import { SearchScreen } from "./Search/SearchScreen";
import { SettingsScreen } from "./Settings/SettingsScreen";
import { SplitScreen } from "./Split/SplitScreen";

const Stack = createNativeStackNavigator();

// On iOS 26 a rightward drag anywhere goes back by default, which competes with maps, sliders and photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// No screen is presented as a modal: on iOS a modal would cover the overlay host.
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: "fade" }} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="LibraryMap" component={LibraryMapScreen} />
      <Stack.Screen name="Detail" component={DetailScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{ animation: "fade" }} />
      <Stack.Screen name="Split" component={SplitScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Premium" component={PremiumScreen} options={{ animation: "slide_from_bottom" }} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Layers" component={LayersScreen} />
      <Stack.Screen name="LayerEditor" component={LayerEditorScreen} />
      <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
      <Stack.Screen name="NewRegion" component={NewRegionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
