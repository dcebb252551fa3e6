import {dateIn, hasArrivedLate, shiftDate} from '@dayhaul/core';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Icon,
  LOOKS,
  Tag,
  Text,
  type IconName,
} from '../../../components';
import {Photo} from '../../../components/photos';
import {useSession} from '../../../context/SessionContext';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {i18n} from '../../../i18n';
import {describeAdjustment} from '../../../i18n/describeAdjustment';
import {formatDate, formatMoment, formatTime} from '../../../i18n/format';
import type {Entry} from '../../../outbox';
import {selectThread} from '../../../redux/chatSlice';
import {resend} from '../../../redux/outboxThunks';
import {selectOutboxEntry} from '../../../redux/selectors';
import {readerOf, sideOf, type Line} from '../../../redux/thread';
import {radius, space, themedStyles} from '../../../theme';

interface MessageRowProps {
  line: Line;
  previous: Line | undefined;
  timezone: string;
  today: string;
}

const MARK_ICONS = {
  pending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
} satisfies Record<string, IconName>;

export const MessageRow = memo(function Row({
  line,
  previous,
  timezone,
  today,
}: MessageRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {userId} = useSession();
  const dispatch = useAppDispatch();
  const {id, driverId, senderId, photoId, body} = line;
  const own = senderId === userId;
  const outgoing = readerOf(line) !== sideOf(userId, driverId);
  const entry = useAppSelector(state =>
    own ? selectOutboxEntry(state, id) : undefined,
  );
  const mark = useMark(line, entry);
  const problem = mark === 'failed' && (entry?.refusal ?? entry?.lastError);

  // Days follow the server's order. A message written on an earlier day says so in its time.
  const receivedAt = Date.parse(line.receivedAt);
  const date = dateIn(timezone, receivedAt);
  const opensDay =
    !previous || dateIn(timezone, Date.parse(previous.receivedAt)) !== date;
  const opensTurn = opensDay || previous.senderId !== senderId;
  const faint = outgoing ? 'white' : 'neutral';

  return (
    <View style={[styles.row, opensTurn && styles.turn]}>
      {opensDay && <Tag label={nameOfDate(date, today)} style={styles.day} />}
      <View role="article" style={outgoing ? styles.right : styles.left}>
        {opensTurn && !own && senderId !== driverId && (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            style={styles.aside}>
            {line.senderName}
          </Text>
        )}
        <View
          style={[
            styles.bubble,
            outgoing ? styles.outgoing : styles.incoming,
            mark === 'failed' && styles.failed,
            photoId !== null && styles.withPhoto,
          ]}>
          {photoId !== null && (
            <Photo photoId={photoId} ownerId={senderId} style={styles.photo} />
          )}
          <View accessible style={styles.words}>
            {line.adjustment && (
              <Tag
                {...LOOKS.adjustment}
                label={describeAdjustment(line.adjustment)}
                style={styles.adjustment}
              />
            )}
            {body !== '' && (
              <Text
                selectable
                variant="row"
                color={outgoing ? 'white' : 'text'}>
                {body}
              </Text>
            )}
            {hasArrivedLate(line.sentAt, line.receivedAt) && (
              <Text variant="caption" color={faint} align="right">
                {t('phones.received', {time: formatTime(receivedAt, timezone)})}
              </Text>
            )}
            <View style={styles.stamp}>
              <Text variant="caption" color={faint}>
                {formatMoment(Date.parse(line.sentAt), timezone, receivedAt)}
              </Text>
              {outgoing && (
                <>
                  <Icon
                    name={MARK_ICONS[mark]}
                    size={15}
                    color={mark === 'pending' ? 'sun' : faint}
                  />
                  <Text variant="caption" color={faint}>
                    {t(`chat.mark.${mark}`)}
                  </Text>
                </>
              )}
            </View>
          </View>
        </View>
        {problem && (
          <>
            <Text
              variant="caption"
              color="red"
              align="right"
              style={styles.aside}>
              {problem.message ?? t(`sync.problem.${problem.code}`)}
            </Text>
            <Button
              small
              variant="secondary"
              icon="refresh"
              label={t('sync.resend')}
              disabled={entry?.state !== 'failed'}
              onPress={() => dispatch(resend([id]))}
            />
          </>
        )}
      </View>
    </View>
  );
});

function useMark(
  line: Line,
  entry: Entry | undefined,
): keyof typeof MARK_ICONS {
  return useAppSelector(state => {
    if (entry) {
      // The photo of a refused message still goes, for the supervisor's copy.
      return entry.state === 'failed' || entry.refusal ? 'failed' : 'pending';
    }
    const {readUpTo} = selectThread(state, line.driverId).thread;
    return line.position !== null && line.position <= readUpTo[readerOf(line)]
      ? 'read'
      : 'sent';
  });
}

function nameOfDate(date: string, today: string): string {
  const year = date.slice(0, 4);
  if (date === today) {
    return i18n.t('chat.today');
  }
  if (date === shiftDate(today, -1)) {
    return i18n.t('chat.yesterday');
  }
  return today.startsWith(year)
    ? formatDate(date)
    : i18n.t('chat.dateWithYear', {date: formatDate(date), year});
}

const useStyles = themedStyles(({colors, tints}) => ({
  row: {paddingHorizontal: space.lg, paddingTop: space.xs},
  turn: {paddingTop: space.md},
  day: {alignSelf: 'center', marginBottom: space.md},
  left: {alignItems: 'flex-start', gap: space.xs},
  right: {alignItems: 'flex-end', gap: space.xs},
  aside: {maxWidth: '80%', paddingHorizontal: space.xs},
  bubble: {maxWidth: '80%', padding: space.xs, borderRadius: radius.button},
  incoming: {borderBottomLeftRadius: space.xs, backgroundColor: tints.neutral},
  outgoing: {
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.primary,
  },
  failed: {backgroundColor: colors.danger},
  adjustment: {marginVertical: space.xs},
  withPhoto: {width: 248},
  photo: {
    width: '100%',
    height: 180,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  words: {gap: 2, paddingHorizontal: 10, paddingVertical: space.xs},
  stamp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
}));
