import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '@components/base/Icon';
import Button from '@components/buttons/Button';
import Avatar from '@components/display/Avatar';
import EmptyState from '@components/feedback/EmptyState';
import ErrorState from '@components/feedback/ErrorState';
import SkeletonList from '@components/feedback/SkeletonList';
import SearchBar from '@components/forms/SearchBar';
import ListRow from '@components/lists/ListRow';
import {spacing} from '@theme/index';
import {removeDiacritics} from '@utils/text';
import Sheet from './Sheet';

/** @typedef {{value: string | null, label: string, description?: string, icon?: string, hasAvatar?: boolean}} Option */

const normalizeText = text => removeDiacritics(text).toLowerCase();

const filterOptions = (options, query) => {
  const terms = normalizeText(query).split(/\s+/);
  return options.filter(({label, description}) => {
    const text = normalizeText(`${label} ${description ?? ''}`);
    return terms.every(term => text.includes(term));
  });
};

const SelectionList = ({
  options,
  value,
  onSelect,
  onClose,
  onSearch,
  onEndReached,
  isLoading,
  error,
  onRetry,
  emptyMessage,
  emptyHint,
  action,
}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  const resetSearch = useEffectEvent(() => onSearch?.(''));
  useEffect(() => () => resetSearch(), []);

  const renderOption = ({item}) => (
    <ListRow
      label={item.label}
      description={item.description}
      icon={item.icon}
      leading={item.hasAvatar && <Avatar id={item.value} name={item.label} />}
      trailing={
        item.value === value && <Icon name="check" color="primaryText" />
      }
      aria-selected={item.value === value}
      hasChevron={false}
      onPress={() => {
        onClose();
        onSelect(item.value, item);
      }}
    />
  );

  const renderPlaceholder = () => {
    if (isLoading) {
      return <SkeletonList variant="person" />;
    }
    if (error) {
      return <ErrorState message={error} onRetry={onRetry} />;
    }
    return (
      <EmptyState
        illustration="search"
        title={(!query && emptyMessage) || t('states.noMatches')}
        message={query ? t('states.noMatchesHint') : emptyHint}
      />
    );
  };

  return (
    <>
      <SearchBar
        value={query}
        onChangeText={text => {
          setQuery(text);
          onSearch?.(text);
        }}
      />
      {action && (
        <Button
          variant="tonal"
          icon={action.icon ?? 'plus'}
          label={action.label}
          isCompact
          onPress={() => {
            onClose();
            action.onPress(query.trim());
          }}
        />
      )}
      <BottomSheetFlatList
        data={onSearch ? options : filterOptions(options, query)}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom + spacing.lg}}
        ListEmptyComponent={renderPlaceholder()}
      />
    </>
  );
};

/**
 * A searchable list that closes on selection. It filters `options` itself,
 * ignoring case and accents, unless `onSearch` delegates that to the caller.
 *
 * @param {import('./Sheet').SheetProps & {
 *   options: Option[],
 *   value?: string | null,
 *   onSelect: (value: string | null, option: Option) => void,
 *   onSearch?: (query: string) => void,
 *   onEndReached?: () => void,
 *   isLoading?: boolean,
 *   error?: string,
 *   onRetry?: () => void,
 *   emptyMessage?: string,
 *   emptyHint?: string,
 *   action?: {label: string, icon?: string, onPress: (query: string) => void},
 * }} props
 */
const SelectionSheet = ({isOpen, title, ...listProps}) => (
  <Sheet isOpen={isOpen} onClose={listProps.onClose} title={title} hasList>
    <SelectionList {...listProps} />
  </Sheet>
);

export default SelectionSheet;
