import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  RowGroup,
  Screen,
  type IconName,
} from '../../../components';
import {matchesSearch} from '../../../i18n/matchesSearch';
import {space} from '../../../theme';
import {OfflineNotice} from './OfflineNotice';
import {MOST_WITHOUT_SEARCH, SearchField} from './SearchField';

const alphabet = new Intl.Collator('en', {numeric: true});

interface ListScreenProps<Thing> {
  subject: 'vehicles' | 'templates' | 'sites' | 'people';
  icon: IconName;
  things: Thing[];
  /** What the list is sorted and searched by. */
  nameOf(thing: Thing): string;
  /** Lower ranks come first, whatever their names. */
  rankOf?(thing: Thing): number;
  renderRow(thing: Thing): ReactElement;
  /** Shown in place of the list while it is not known. */
  placeholder?: ReactElement;
  onAdd(): void;
}

export function ListScreen<Thing extends {id: string}>({
  subject,
  icon,
  things,
  nameOf,
  rankOf = () => 0,
  renderRow,
  placeholder,
  onAdd,
}: ListScreenProps<Thing>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const list = useRef<FlashListRef<Thing>>(null);
  const frame = {
    title: t(`setup.${subject}.title`),
    onBack: navigation.goBack,
    footer: (
      <Button icon="add" label={t(`setup.${subject}.add`)} onPress={onAdd} />
    ),
  };

  if (things.length === 0) {
    return (
      <Screen {...frame} scroll>
        <OfflineNotice />
        {placeholder ?? (
          <EmptyState
            icon={icon}
            title={t(`setup.${subject}.emptyTitle`)}
            message={t(`setup.${subject}.empty`)}
          />
        )}
      </Screen>
    );
  }

  function searchFor(text: string): void {
    list.current?.scrollToOffset({offset: 0, animated: false});
    setSearch(text);
  }

  const shown = things
    .filter(thing => matchesSearch(nameOf(thing), search))
    .sort(
      (a, b) => rankOf(a) - rankOf(b) || alphabet.compare(nameOf(a), nameOf(b)),
    );

  return (
    <Screen {...frame}>
      <View style={styles.top}>
        <OfflineNotice />
        {(things.length > MOST_WITHOUT_SEARCH || search !== '') && (
          <SearchField value={search} onChange={searchFor} />
        )}
      </View>
      <FlashList
        ref={list}
        data={shown}
        keyExtractor={thing => thing.id}
        renderItem={({item}) => (
          <View style={styles.row}>
            <RowGroup>{renderRow(item)}</RowGroup>
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('setup.noMatch')}
            message={t('setup.noMatchDetail')}
          />
        }
        // Otherwise a new first row is added above the top edge, out of sight.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {gap: space.md, paddingHorizontal: space.lg},
  row: {paddingHorizontal: space.lg, paddingTop: space.md},
});
