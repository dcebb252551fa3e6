import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button} from '../../../components';
import {space} from '../../../theme';
import type {Notice} from '../useNotices';

export function FoldedNotices({notices}: {notices: Notice[]}): ReactNode {
  const {t} = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    notices.length > 0 && (
      <>
        <Button
          variant="quiet"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={t(unfolded ? 'home.notices.fold' : 'home.notices.more', {
            count: notices.length,
          })}
          style={styles.toggle}
          onPress={() => setUnfolded(!unfolded)}
        />
        {unfolded &&
          notices.map(notice => <Banner key={notice.message} {...notice} />)}
      </>
    )
  );
}

const styles = StyleSheet.create({toggle: {marginVertical: -space.md}});
