import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Text} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useNow} from '../../../hooks/useNow';
import {useTask} from '../../../hooks/useTask';

const WAIT_SECONDS = 30;

export function ResendButton({
  resend,
}: {
  resend(): Promise<void>;
}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const {run, busy} = useTask(async () => {
    await resend();
    setSentAt(now);
    toast.success(t('auth.resent'));
  });
  // Measured both ways, so that a clock set back cannot lock the button.
  const seconds = WAIT_SECONDS - Math.floor(Math.abs(now - sentAt) / 1000);

  return seconds > 0 ? (
    <Text color="muted" align="center" style={styles.countdown}>
      {t('auth.resendIn', {seconds})}
    </Text>
  ) : (
    <Button
      variant="quiet"
      label={t('auth.resend')}
      busy={busy}
      onPress={run}
    />
  );
}

const styles = StyleSheet.create({countdown: {paddingVertical: 14}});
