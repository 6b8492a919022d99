/** The progress or failure of "From image". `status` comes from useImagePicker. */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/tokens';
import useAnnouncement from '../../hooks/useAnnouncement';
import { translate } from '../../i18n';
import Card from '../Card';
import Notice from '../Notice';
import RowText from '../RowText';
import Skeleton from '../Skeleton';

const TITLE_KEYS = {
  extracting: 'image.extracting',
  unreadable: 'image.unreadable.title',
  transparent: 'image.transparent.title',
};

export default function ImageStatus({ status, onRetry }) {
  const title = status in TITLE_KEYS ? translate(TITLE_KEYS[status]) : null;
  useAnnouncement(title);
  if (!title) return null;

  if (status === 'extracting') {
    return (
      <Card style={styles.progress}>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
        <RowText title={title} />
        <ActivityIndicator color={colors.accent} />
      </Card>
    );
  }

  return (
    <Notice
      icon="image-off-outline"
      title={title}
      message={translate('image.failureMessage')}
      actionLabel={translate('image.pickAnother')}
      onAction={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
