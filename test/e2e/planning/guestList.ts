import { chooseFiles, getSheet, pressButton } from '../fixtures';

export async function chooseMenuAction(page, label) {
  await pressButton(page, 'Nhập, xuất và chọn nhiều');
  await pressButton(getSheet(page), label);
}

export async function previewGuestFile(page, file) {
  await chooseMenuAction(page, 'Nhập danh sách');
  await chooseFiles(page, () => pressButton(page, 'Chọn tệp'), file);
}
