import {
  distanceOutside,
  isFixFresh,
  type Names,
  type Progress,
  type Stay,
} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  IconCircle,
  Tag,
  Text,
  type Look,
} from '../../../components';
import {useRecord} from '../../../hooks/useRecord';
import {useAppSelector} from '../../../hooks/useStore';
import {space} from '../../../theme';
import {useSettled} from '../../Actions/useSettled';
import {inKm} from '../describeStay';
import {StayRow} from './StayRow';

const STANDINGS = {
  toVisit: {icon: 'location-outline', tone: 'neutral'},
  onSite: {icon: 'location', tone: 'blue'},
  visited: {icon: 'checkmark', tone: 'green'},
} satisfies Record<string, Look>;

type Site = Names['sites'][number];

interface SiteCardProps {
  siteId: string;
  /** The day's sites. That of another phone's visit is missing until it has been fetched. */
  sites: Site[];
  stays: Stay[];
  journey: Progress | null;
  now: number;
}

export function SiteCard({
  siteId,
  sites,
  stays,
  journey,
  now,
}: SiteCardProps): ReactElement {
  const {t} = useTranslation();
  const record = useRecord();
  const site = sites.find(({id}) => id === siteId);
  const last = stays.at(-1);
  const settled = useSettled(
    (last?.leftAt ?? last?.arrivedAt ?? 0) - (journey?.clock.shiftMs ?? 0),
  );
  const name = site?.name ?? t('visits.unknownSite');
  const onSite = journey?.openVisits.some(visit => visit.siteId === siteId);
  const whenAway = stays.some(stay => !stay.afterEnd) ? 'visited' : 'toVisit';
  const standing = onSite ? 'onSite' : whenAway;
  const step = onSite ? 'left' : 'arrived';
  const deed = t(`visits.${step}At`, {site: name});

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.heading}>
        <IconCircle {...STANDINGS[standing]} />
        <View style={styles.words}>
          <View style={styles.titleRow}>
            <Text variant="row" weight="bold" style={styles.name}>
              {name}
            </Text>
            <Tag
              label={t(`visits.${standing}`)}
              tone={STANDINGS[standing].tone}
            />
          </View>
          {site && <Whereabouts site={site} now={now} />}
        </View>
      </View>
      {stays.map(stay => (
        <StayRow key={stay.steps[0].record.id} stay={stay} />
      ))}
      {journey && (
        <Button
          small
          variant={onSite ? 'primary' : 'secondary'}
          icon={onSite ? 'exit-outline' : 'enter-outline'}
          label={t(`visits.${step}`)}
          aria-label={deed}
          disabled={!settled}
          onPress={() =>
            record(
              {type: 'visit', siteId, step, source: 'manual', circles: sites},
              deed,
            )
          }
        />
      )}
    </Card>
  );
}

/** The coordinates serve when the map has no tiles. */
function Whereabouts({site, now}: {site: Site; now: number}): ReactElement {
  const {t} = useTranslation();
  const fix = useAppSelector(state => state.location.lastFix);
  const awayM = fix && isFixFresh(fix.at, now) && distanceOutside(fix, site);
  // i18next would take a value named `lng` for the language.
  const position = {
    latitude: site.lat.toFixed(4),
    longitude: site.lng.toFixed(4),
  };
  return (
    <Text variant="caption" color="muted" selectable>
      {awayM
        ? t('visits.positionAway', {
            ...position,
            km: inKm(awayM),
          })
        : t('visits.position', position)}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: space.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  name: {flex: 1, minWidth: 0, alignSelf: 'center'},
});
