import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarInput } from '../../components/ride/StarInput';
import { Avatar, Checkbox, ListRow, TextField } from '../../components/ui';
import { useAuthorizedImage } from '../../hooks/common/useAuthorizedImage';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/personName';

// Equal to the maxLength of RatingRequest.comment in openapi.json.
const MAX_COMMENT_LENGTH = 500;

/** `form` is the result of useRatingForm. */
export function RatingFields({ driver, form }) {
  const { t } = useTranslation();
  const photo = useAuthorizedImage(driver.photoUrl);
  const prompt = t('ride.rating.prompt', { name: driver.name });

  return (
    <View style={styles.rating}>
      <ListRow
        leading={<Avatar isVerified name={driver.name} source={photo} />}
        title={t('ride.rating.title')}
        subtitle={prompt}
      />
      <StarInput label={prompt} value={form.stars} onValueChange={form.selectStars} />
      {form.canAddRegular && (
        <View style={styles.regular}>
          <Checkbox
            label={t('upcoming.regulars.add', { name: getFirstName(driver.name) })}
            description={t('upcoming.regulars.benefit')}
            value={form.isRegularChecked}
            onValueChange={form.setIsRegularChecked}
          />
        </View>
      )}
      <TextField
        multiline
        isLabelHidden
        label={t('ride.rating.comment')}
        placeholder={t('ride.rating.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        value={form.comment}
        onChangeText={form.setComment}
        style={styles.comment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { gap: spacing.xs },
  regular: { marginTop: spacing.sm },
  comment: { marginTop: spacing.md },
});
