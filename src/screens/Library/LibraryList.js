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

  const items = (!query.isError && query.data) || [];
  return (
    <FlatList
      testID="library-list"
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      contentContainerClassName={CONTENT_CLASS_NAME}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={query.isSuccess ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        items.length > 0 && (
          <View className="gap-3">
            {afterItems}
            <AdSlot />
          </View>
        )
      }
    />
  );
}
