import { FlatList, View } from "react-native";
import { AdSlot } from "../../components/premium/AdSlot";
import { QueryFallback } from "../../components/QueryFallback";
import { CONTENT_CLASS_NAME } from "../../components/Screen";

const getItemKey = ({ id }) => id;

/** Shows the rows of `usePagedList`, and loads the next page as the user nears the end. */
export function LibraryList({ query, header, emptyState, renderItem, afterItems }) {
  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  const isEmpty = query.data && !query.isError && !query.isPlaceholderData;
  return (
    <FlatList
      testID="library-list"
      data={query.isError ? [] : query.data}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      contentContainerClassName={CONTENT_CLASS_NAME}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={isEmpty ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        <View className="gap-3">
          {afterItems}
          <AdSlot />
        </View>
      }
    />
  );
}
