/**
 * Sorts a long list by label, with the likely choices first.
 *
 * @template {{value: string, label: string}} Option
 * @param {Option[]} options
 * @param {string[]} likelyValues
 * @returns {Option[]}
 */
export const sortRegionOptions = (options, likelyValues) => {
  const {compare} = new Intl.Collator();
  const getRank = ({value}) => (likelyValues.includes(value) ? 0 : 1);
  return [...options].sort(
    (first, second) =>
      getRank(first) - getRank(second) || compare(first.label, second.label),
  );
};
