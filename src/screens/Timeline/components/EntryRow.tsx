import {dateIn, type TimelineEntry} from '@dayhaul/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconCircle, LOOKS, Tag, Text, type Look} from '../../../components';
import {useAppSelector, useMe} from '../../../hooks/useStore';
import {formatDate, formatMoment, formatTime} from '../../../i18n/format';
import {selectOutboxEntry, selectRefusedIds} from '../../../redux/selectors';
import {space, themedStyles} from '../../../theme';
import {inKm} from '../../Visits/describeStay';
import {describeEntry} from '../describeEntry';
import {ChecklistAnswers} from './ChecklistAnswers';

const MARKS = {
  undone: {icon: 'arrow-undo', tone: 'neutral'},
  afterEnd: {icon: 'moon', tone: 'neutral'},
  tappedAway: {icon: 'navigate', tone: 'amber'},
  notFilledIn: {icon: 'alert-circle', tone: 'amber'},
  notSent: {icon: 'cloud-upload', tone: 'neutral'},
  failed: {icon: 'alert-circle', tone: 'red'},
  refused: {icon: 'alert-circle', tone: 'amber'},
} satisfies Record<string, Look>;

interface EntryRowProps {
  entry: TimelineEntry;
  driverId: string;
  date: string;
  /** Given when the record reached the company long after it was made. */
  arrivedAt?: string;
  last: boolean;
}

export function EntryRow({
  entry,
  driverId,
  date,
  arrivedAt,
  last,
}: EntryRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {
    company: {timezone},
    vehicles,
  } = useMe();
  const sendState = useAppSelector(state =>
    entry.recordIds
      .map(id => selectOutboxEntry(state, id)?.state)
      .find(Boolean),
  );
  const refused = useAppSelector(state =>
    entry.recordIds.some(id => selectRefusedIds(state).includes(id)),
  );
  const {title, summary, duration, facts} = describeEntry(entry, timezone);
  const ownDate = dateIn(timezone, Date.parse(entry.at));
  const stuck = sendState === 'failed' || sendState === 'unreadable';
  const {undone, afterEnd} = entry;
  const awayM = entry.visit?.awayM ?? 0;
  const skipped = entry.checklist?.skipped;
  const plateKnown = vehicles.some(({plate}) => plate === entry.plate);
  const struck = (undone || afterEnd) && styles.struck;
  const possibleMarks = [
    undone && 'undone',
    afterEnd && 'afterEnd',
    awayM > 0 && 'tappedAway',
    skipped && 'notFilledIn',
    sendState && (stuck ? 'failed' : 'notSent'),
    refused && 'refused',
  ] as const;
  const marks = possibleMarks.filter(mark => typeof mark === 'string');

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={styles.rail}>
        <IconCircle
          {...LOOKS[entry.type]}
          {...((struck || skipped) && {tone: 'neutral'})}
        />
        {!last && <View style={styles.line} />}
      </View>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="row" weight="bold" style={[styles.title, struck]}>
            {title}
          </Text>
          <Text weight="semiBold" style={struck}>
            {ownDate !== date && `${formatDate(ownDate, 'weekday')} `}
            {formatTime(entry.at, timezone)}
          </Text>
        </View>
        {summary ? <Text style={struck}>{summary}</Text> : null}
        <Text variant="caption" color="muted">
          {duration && (
            <Text
              variant="caption"
              weight="bold"
              color={LOOKS[entry.type].tone}>
              {duration}
            </Text>
          )}
          {(duration ? ['', ...facts] : facts).join(' · ')}
        </Text>
        {arrivedAt ? (
          <Text variant="caption" color="muted">
            {t('phones.received', {
              time: formatMoment(arrivedAt, timezone, Date.parse(entry.at)),
            })}
          </Text>
        ) : null}
        {marks.length + entry.flags.length > 0 && (
          <View style={styles.tags}>
            {marks.map(mark => (
              <Tag
                key={mark}
                {...MARKS[mark]}
                label={t(`history.timeline.${mark}`, {km: inKm(awayM)})}
              />
            ))}
            {entry.flags.map(flag => (
              <Tag
                key={flag}
                icon="flag"
                tone="amber"
                label={t(
                  flag === 'unverified_plate' && plateKnown
                    ? 'common.plateAdded'
                    : `common.flag.${flag}`,
                )}
              />
            ))}
          </View>
        )}
        {entry.checklist && !skipped && (
          <ChecklistAnswers
            entryId={entry.id}
            driverId={driverId}
            answers={entry.checklist.answers}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: space.md},
  rail: {alignItems: 'center'},
  line: {flex: 1, width: 2, backgroundColor: colors.border},
  body: {flex: 1, gap: 2, paddingBottom: space.xl},
  heading: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm},
  title: {flex: 1},
  struck: {color: colors.muted, textDecorationLine: 'line-through'},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
}));
