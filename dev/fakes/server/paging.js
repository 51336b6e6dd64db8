const DEFAULT_PAGE_SIZE = 20;

/**
 * @param {object[]} records
 * @param {{cursor?: string, limit?: string}} query
 * @param {number} [hiddenCount]
 */
export const buildPage = (records, query, hiddenCount = 0) => {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
    hiddenCount,
  };
};
