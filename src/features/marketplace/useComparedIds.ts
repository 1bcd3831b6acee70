import { setComparedIds } from '../../store/comparisonSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The ids of the packages selected for comparison. All screens share them until the app closes. */
export function useComparedIds(): [string[], (packageIds: string[]) => void] {
  const dispatch = useAppDispatch();
  const comparedIds = useAppSelector(state => state.comparison.packageIds);
  return [comparedIds, packageIds => dispatch(setComparedIds(packageIds))];
}
