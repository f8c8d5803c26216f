import { View } from 'react-native';
import ActivityIcon from '../../../components/ActivityIcon';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import TextField from '../../../components/TextField';
import { MAX_ACTIVITY_NAME_LENGTH } from '../../../constants/limits';
import { isStartable } from '../../../domain/activities';
import { t } from '../../../localization/i18n';

export default function ActivityNameField({
  values,
  error,
  onChange,
  onRestoreDuplicate,
}) {
  const duplicate = error?.params.duplicate;

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <ActivityIcon activity={values} size={68} />
        <View className="flex-1">
          <TextField
            label={t('activities.name')}
            placeholder={t('activities.namePlaceholder')}
            lengthLimit={MAX_ACTIVITY_NAME_LENGTH}
            isInvalid={Boolean(error)}
            returnKeyType="done"
            value={values.name}
            onChangeText={onChange}
          />
        </View>
      </View>
      <FieldError error={error} />
      {duplicate && !isStartable(duplicate) && (
        <Button
          label={t('activities.restoreNamed', { name: duplicate.name })}
          variant="outline"
          size="medium"
          onPress={() => onRestoreDuplicate(duplicate)}
        />
      )}
    </View>
  );
}
