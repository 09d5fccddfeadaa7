import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StarInput } from '../../components/ride/StarInput';
import { Avatar, Checkbox, ListRow, Text, TextField } from '../../components/ui';
import { useAuthorizedImage } from '../../hooks/common/useAuthorizedImage';
import { sizes, spacing } from '../../theme';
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
        <View>
          <Checkbox
            label={t('upcoming.regulars.add', { name: getFirstName(driver.name) })}
            value={form.isRegularChecked}
            onValueChange={form.setIsRegularChecked}
          />
          <Text variant="bodySmall" color="textSecondary" style={styles.benefit}>
            {t('upcoming.regulars.benefit')}
          </Text>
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
  benefit: { marginLeft: sizes.checkbox + spacing.md },
  comment: { marginTop: spacing.md },
});
