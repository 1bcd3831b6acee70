import { act, renderHook } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors';
import { useBuilder } from '../../src/screens/Invitation/builder/useBuilder';

const mockCallOperation = jest.fn();
jest.mock('../../src/store/useCallOperation', () => ({
  useCallOperation: () => mockCallOperation,
}));

const INVITATION = { state: 'draft', draft: { story: 'Original' }, draftMedia: { cover: [] } };
const ORIGINAL_VALUES = { fields: { story: 'Original' }, mediaIds: { cover: [] } };
const EDITED_VALUES = { fields: { story: 'Edited' }, mediaIds: { cover: ['photo'] } };

test('values that are changed back after a lost response are saved again', async () => {
  const { result } = renderHook(() => useBuilder('project', INVITATION, 'story'));
  mockCallOperation
    .mockRejectedValueOnce(new AppError('unreachable'))
    .mockResolvedValue(INVITATION);
  await expect(result.current.openStep('music', EDITED_VALUES)).rejects.toThrow('unreachable');

  await act(() => result.current.openStep('music', ORIGINAL_VALUES));

  expect(mockCallOperation).toHaveBeenLastCalledWith('invitation.saveDraft', {
    projectId: 'project',
    ...ORIGINAL_VALUES,
  });
});
