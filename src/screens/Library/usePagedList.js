import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

const flattenPages = ({ pages }) => pages.flatMap(({ items }) => items);

/** Queries `listPage({ ...filter, offset })` page by page. The rows on show stay while a changed filter loads. */
export function usePagedList(name, listPage, filter, { enabled }) {
  return useInfiniteQuery({
    queryKey: ["library", name, filter],
    queryFn: ({ pageParam }) => listPage({ ...filter, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled,
  });
}
