import { FlatList, View } from "react-native";
import { useLocalizer } from "../../state/AppContext";
import { Button } from "../Button";
import { OptionRow } from "../OptionRow";
import { Sheet } from "../overlays/Sheet";
import { QueryFallback } from "../QueryFallback";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { useCreationPrompts } from "./useCreationPrompts";
import { useDefaultNames } from "./useDefaultNames";
import { useProjectTree } from "./useProjectTree";

function ProjectFolders({ project, selectedFolderId, onSelect }) {
  const { t } = useLocalizer();
  const { promptNewFolder } = useCreationPrompts();

  async function createFolder() {
    const folder = await promptNewFolder(project.id);
    if (folder) {
      onSelect(folder.id);
    }
  }

  return (
    <Section title={project.name}>
      <RowGroup>
        {project.folders.map(({ id, name, measurementCount }) => (
          <OptionRow
            key={id}
            icon="folder-outline"
            title={name}
            subtitle={t("common.measurementCount", { count: measurementCount })}
            isSelected={id === selectedFolderId}
            onPress={() => onSelect(id)}
          />
        ))}
        <OptionRow icon="add" tint="grey" title={t("library.newFolder")} trailing={null} onPress={createFolder} />
      </RowGroup>
    </Section>
  );
}

/** Closes with the ID of the folder that the user chose or created. */
export function FolderPickerSheet({ title, selectedFolderId, onClose }) {
  const { t } = useLocalizer();
  const { promptNewProject } = useCreationPrompts();
  const defaultNames = useDefaultNames();
  const query = useProjectTree(selectedFolderId);

  async function createProject() {
    const created = await promptNewProject(defaultNames.folder);
    if (created) {
      onClose(created.folder.id);
    }
  }

  return (
    <Sheet
      title={title ?? t("library.chooseFolder")}
      isScrollable={false}
      footer={<Button variant="tinted" icon="add" label={t("library.newProject")} onPress={createProject} />}
      onClose={onClose}
    >
      {query.data ? (
        <FlatList
          data={query.data}
          contentContainerClassName="px-4 pt-1"
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View className="pb-4">
              <ProjectFolders project={item} selectedFolderId={selectedFolderId} onSelect={onClose} />
            </View>
          )}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Sheet>
  );
}
