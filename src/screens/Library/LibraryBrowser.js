import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { useActionMenu } from "../../components/library/useActionMenu";
import { useGoBackWhen } from "../../components/library/useGoBackWhen";
import { useOverlays } from "../../components/overlays/useOverlays";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { useLocalizer, useServices, useSettings } from "../../state/AppContext";
import { ContainerRow } from "./ContainerRow";
import { LibraryHeader } from "./LibraryHeader";
import { LibraryList } from "./LibraryList";
import { MeasurementRow } from "./MeasurementRow";
import { SelectionActions } from "./SelectionActions";
import { useContainerActions } from "./useContainerActions";
import { usePagedList } from "./usePagedList";
import { useSelection } from "./useSelection";

const WHOLE_LIBRARY = {};

/**
 * One level of the library: the whole of it, a project or a folder. It lists the containers of `listContainerPage`, or
 * measurements when there is no such function or the user searches. `createAction` holds the footer Button's props.
 */
export function LibraryBrowser({ scope, summaryQuery, title, listContainerPage, createAction, emptyState }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { library } = useServices();
  const { showError } = useOverlays();
  const openActionMenu = useActionMenu();
  const listContainerActions = useContainerActions();
  const sortOrder = useSettings((settings) => settings.librarySortOrder);
  const { selectedIds, selectIds, toggleId, endSelection } = useSelection(useIsFocused());
  const [searchText, setSearchText] = useState("");
  const [isSearchWidened, setIsSearchWidened] = useState(false);

  const isContainer = Boolean(scope.projectId ?? scope.folderId);
  const isSearching = searchText.trim() !== "";
  const listsMeasurements = isSearching || !listContainerPage;
  const filter = { scope: isSearchWidened ? WHOLE_LIBRARY : scope, searchText };
  const measurementQuery = usePagedList(
    "measurements",
    library.listMeasurementPage,
    { ...filter, sortOrder },
    { enabled: listsMeasurements },
  );
  const containerQuery = usePagedList(
    "containers",
    listContainerPage,
    { ...scope, sortOrder },
    { enabled: Boolean(listContainerPage) },
  );

  const summary = summaryQuery.data;
  useGoBackWhen(summary === null);
  if (!summary) {
    return <Screen>{summary === undefined && <QueryFallback query={summaryQuery} />}</Screen>;
  }

  // A selection never outlives its list, so that no action reaches a row that is out of sight.
  function changeSearchText(text) {
    setSearchText(text);
    setIsSearchWidened(isSearchWidened && text.trim() !== "");
    endSelection();
  }

  function openMenu() {
    const canSelect = listsMeasurements && measurementQuery.data?.length > 0;
    const selectAction = { icon: "checkmark-circle-outline", title: t("library.select"), run: () => selectIds([]) };
    openActionMenu(summary.name, [canSelect && selectAction, ...listContainerActions(summary)]);
  }

  function renderMeasurement({ item }) {
    const showsFolder = !filter.scope.folderId;
    return (
      <MeasurementRow
        measurement={item}
        showsFolder={showsFolder}
        isSelected={selectedIds?.has(item.id)}
        onToggle={toggleId}
      />
    );
  }

  function renderContainer({ item }) {
    return <ContainerRow container={item} onLongPress={() => openActionMenu(item.name, listContainerActions(item))} />;
  }

  const browsingControls = {
    actions: (
      <>
        <IconButton
          icon="download-outline"
          label={t("library.import")}
          onPress={() => navigation.navigate("Import", { folderId: scope.folderId })}
        />
        {isContainer && <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={openMenu} />}
      </>
    ),
    footer: createAction && !isSearching && <Button icon="add" {...createAction} />,
  };

  const selectionControls = selectedIds && {
    leading: <IconButton icon="close" label={t("common.cancel")} onPress={endSelection} />,
    actions: (
      <>
        <AppText variant="row" aria-live="polite" numberOfLines={2} className="flex-1 pl-1">
          {t("library.selectedCount", { count: selectedIds.size })}
        </AppText>
        <IconButton
          icon="checkmark-done"
          label={t("library.selectAll")}
          onPress={() => library.listMeasurementIds(filter).then(selectIds, showError)}
        />
      </>
    ),
    footer: (
      <SelectionActions
        selectedIds={selectedIds}
        measurements={measurementQuery.data ?? []}
        folderId={filter.scope.folderId}
        onDone={endSelection}
      />
    ),
  };

  const widenAction = isSearching &&
    isContainer &&
    !isSearchWidened && {
      variant: "tinted",
      label: t("library.searchEverywhere"),
      onPress: () => setIsSearchWidened(true),
    };

  return (
    <Screen {...(selectionControls ?? browsingControls)}>
      <LibraryList
        query={listsMeasurements ? measurementQuery : containerQuery}
        renderItem={listsMeasurements ? renderMeasurement : renderContainer}
        header={
          <LibraryHeader
            title={title ?? summary.name}
            parentName={summary.projectName}
            scope={scope}
            summary={summary}
            isSearching={isSearching}
            searchText={searchText}
            onChangeSearchText={changeSearchText}
          />
        }
        emptyState={
          isSearching ? (
            <EmptyState icon="search" tint="grey" message={t("library.noMatches")} action={widenAction} />
          ) : (
            emptyState
          )
        }
        afterItems={widenAction && <Button {...widenAction} />}
      />
    </Screen>
  );
}
