import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Closes a detail screen once its entity is gone. A link to an entity that never existed stays open. */
export function useLeaveWhenDeleted(entity: object | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [hasExisted] = useState(entity !== undefined);
  const isDeleted = hasExisted && entity === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);
}
