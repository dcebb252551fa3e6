import {MINUTE_MS, type BoardDriver} from '@dayhaul/core';
import {useNavigation} from '@react-navigation/native';
import type {ListRenderItem} from '@shopify/flash-list';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {boardApi, selectBoard} from '../../api/board';
import {EmptyState, Screen, TextField} from '../../components';
import {useNow} from '../../hooks/useNow';
import {usePermission} from '../../hooks/usePermission';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {matchesSearch} from '../../i18n/matchesSearch';
import {selectDrivers} from '../../redux/boardSelectors';
import {selectOutboxStatus} from '../../redux/selectors';
import {space} from '../../theme';
import {SyncBadge} from '../Sync/SyncBadge';
import {DriverRow} from './components/DriverRow';
import {LiveList} from './components/LiveList';

const keyOf = (driver: BoardDriver): string => driver.driverId;
const unreadFirst = (a: BoardDriver, b: BoardDriver): number =>
  Math.sign(b.unread) - Math.sign(a.unread);

export function BoardScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const drivers = useAppSelector(selectDrivers);
  const {error} = useAppSelector(selectBoard);
  const waiting = useAppSelector(
    state => selectOutboxStatus(state).waiting > 0,
  );
  const now = useNow(MINUTE_MS);
  const [search, setSearch] = useState('');
  usePermission('notifications', 'ask');

  const shown = useMemo(
    () =>
      drivers
        ?.filter(({fullName}) => !search || matchesSearch(fullName, search))
        .sort(unreadFirst),
    [drivers, search],
  );
  const renderDriver = useCallback<ListRenderItem<BoardDriver>>(
    ({item}) => <DriverRow driver={item} now={now} />,
    [now],
  );
  const active = drivers?.filter(driver => driver.active) ?? [];

  return (
    <Screen
      title={t('board.title')}
      subtitle={
        active.length > 0
          ? t('board.onDuty', {
              count: active.filter(({state}) => state !== 'off').length,
              total: active.length,
            })
          : undefined
      }
      right={waiting && <SyncBadge />}>
      {Boolean(drivers?.length) && (
        <View style={styles.search}>
          <TextField
            hideLabel
            icon="search"
            label={t('board.search')}
            placeholder={t('board.search')}
            autoCorrect={false}
            enterKeyHint="search"
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <LiveList
        // Each search starts at the top.
        key={search}
        items={shown}
        error={error}
        keyOf={keyOf}
        renderItem={renderDriver}
        refetch={() =>
          dispatch(
            boardApi.endpoints.board.initiate(undefined, {
              subscribe: false,
              forceRefetch: true,
            }),
          )
        }
        empty={
          search ? (
            <EmptyState
              icon="search"
              title={t('board.noMatchTitle')}
              message={t('board.noMatch')}
              action={{
                label: t('board.clearSearch'),
                onPress: () => setSearch(''),
              }}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('board.emptyTitle')}
              message={t('board.empty')}
              action={{
                label: t('board.openSetup'),
                onPress: () =>
                  navigation.navigate('SupervisorTabs', {screen: 'Setup'}),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.lg, paddingBottom: space.sm},
});
