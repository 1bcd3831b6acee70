export const guestImport = {
  title: { vi: 'Nhập danh sách', en: 'Import a list' },
  fileTitle: { vi: 'Từ tệp Excel', en: 'From a spreadsheet' },
  fileHint: {
    vi: 'Tệp .xlsx, .csv hoặc .txt, tối đa 5 MB. Bạn sẽ được xem lại trước khi lưu.',
    en: 'An .xlsx, .csv or .txt file of up to 5 MB. You review it before anything is saved.',
  },
  chooseFile: { vi: 'Chọn tệp', en: 'Choose a file' },
  pasteLabel: { vi: 'Hoặc dán danh sách', en: 'Or paste a list' },
  pasteHint: {
    vi: 'Mỗi dòng một khách, hoặc các hàng chép từ Excel.',
    en: 'One guest a line, or rows copied from a spreadsheet.',
  },
  pastePlaceholder: {
    vi: 'Bác Hùng 0912 345 678\nCô Ba, chú Tư',
    en: 'Uncle Minh 0912 345 678\nAunt Lan and family',
  },
  preview: { vi: 'Xem trước', en: 'Preview' },
  changeSource: { vi: 'Chọn danh sách khác', en: 'Choose another list' },
  ceremonies: { vi: 'Mời dự lễ nào?', en: 'Which ceremonies are they invited to?' },
  chooseCeremony: { vi: 'Hãy chọn ít nhất một buổi lễ.', en: 'Choose at least one ceremony.' },
  defaultSide: { vi: 'Khách chưa ghi bên nào thuộc về', en: 'Guests without a side belong to' },
  columns: { vi: 'Các cột đã nhận ra', en: 'Recognised columns' },
  sheetColumns: { vi: 'Các cột trong trang “{{name}}”', en: 'Columns of sheet “{{name}}”' },
  columnsHint: { vi: 'Chạm vào một cột để đổi.', en: 'Tap a column to change it.' },
  columnNumber: { vi: 'Cột {{number}}', en: 'Column {{number}}' },
  allRows: { vi: 'Tất cả {{count}}', en: 'All {{count}}' },
  duplicateRows: { vi: 'Trùng {{count}}', en: 'Duplicates {{count}}' },
  problemRows: { vi: 'Cần xem {{count}}', en: 'Problems {{count}}' },
  noRows: { vi: 'Không có dòng nào.', en: 'There are no such rows.' },
  row: { vi: 'Dòng {{rowNumber}}', en: 'Row {{rowNumber}}' },
  sheetRow: {
    vi: 'Trang “{{sheetName}}”, dòng {{rowNumber}}',
    en: 'Sheet “{{sheetName}}”, row {{rowNumber}}',
  },
  unreadableValue: {
    vi: '{{field}} “{{text}}” không đọc được, đã giữ trong ghi chú.',
    en: '{{field}} “{{text}}” could not be read and is kept in the note.',
  },
  exactDuplicate: { vi: 'Đã có trong danh sách.', en: 'Already on the list.' },
  likelyDuplicate: {
    vi: 'Có thể trùng với {{name}} ({{details}}).',
    en: 'May be the same as {{name}} ({{details}}).',
  },
  submit: { vi: 'Nhập {{count}} khách', en: 'Import {{count}} guests', enOne: 'Import 1 guest' },
  progress: {
    vi: 'Đã lưu {{savedCount}}/{{totalCount}} khách',
    en: 'Saved {{savedCount}} of {{totalCount}} guests',
  },
  progressHint: {
    vi: 'Danh sách đã nằm trong máy. Bạn có thể rời màn hình này, phần còn lại sẽ tự gửi khi có mạng.',
    en: 'The list is on your phone. You can leave this screen; the rest is sent whenever you are online.',
  },
  viewGuests: { vi: 'Xem danh sách khách', en: 'View the guest list' },
  imported: {
    vi: 'Đã nhập {{count}} khách',
    en: 'Imported {{count}} guests',
    enOne: 'Imported 1 guest',
  },
  partlyImported: {
    vi: 'Có {{count}} khách chưa lưu được. Xem lý do trong mục Đồng bộ.',
    en: '{{count}} guests were not saved. Sync shows the reason.',
  },
};

export const importSkipReason = {
  totalRow: { vi: 'Bỏ qua dòng tổng cộng.', en: 'Skipped as a total.' },
  titleRow: { vi: 'Bỏ qua dòng tiêu đề.', en: 'Skipped as a title.' },
  noNameColumn: {
    vi: 'Bỏ qua vì trang này chưa chọn cột họ tên.',
    en: 'Skipped, because this sheet has no name column.',
  },
  missingName: {
    vi: 'Không nhập được vì thiếu tên khách.',
    en: 'Not imported, because it has no name.',
  },
  nameTooLong: {
    vi: 'Không nhập được vì tên dài quá {{nameLength}} ký tự.',
    en: 'Not imported, because the name is over {{nameLength}} characters.',
  },
  noteTooLong: {
    vi: 'Không nhập được vì ghi chú dài quá {{noteLength}} ký tự.',
    en: 'Not imported, because the note is over {{noteLength}} characters.',
  },
};

export const spreadsheetErrors = {
  spreadsheetDamaged: {
    vi: 'Tệp bị hỏng hoặc không phải bảng tính .xlsx. Hãy mở bằng Excel rồi lưu lại.',
    en: 'The file is damaged or is not an .xlsx workbook. Open it in Excel and save it again.',
  },
  spreadsheetEmpty: { vi: 'Danh sách này không có dòng nào.', en: 'This list has no rows.' },
  spreadsheetEncoding: {
    vi: 'Tệp không phải văn bản Unicode. Trong Excel, hãy lưu thành .xlsx hoặc “CSV UTF-8”.',
    en: 'The file is not UTF-8 or Excel’s Unicode text. In Excel, save it as .xlsx or “CSV UTF-8”.',
  },
  spreadsheetLegacy: {
    vi: 'Tệp là dạng .xls cũ hoặc có mật khẩu. Hãy lưu thành .xlsx không đặt mật khẩu.',
    en: 'The file is an old .xls workbook or has a password. Save it as .xlsx without one.',
  },
  spreadsheetQuote: {
    vi: 'Dòng {{rowNumber}} có dấu ngoặc kép (") thiếu hoặc sai chỗ. Hãy sửa rồi thử lại.',
    en: 'Row {{rowNumber}} has a missing or misplaced quotation mark ("). Correct it and try again.',
  },
  spreadsheetTooLarge: {
    vi: 'Tệp lớn hơn {{limit}} MB. Hãy bỏ bớt ảnh hoặc chia thành nhiều tệp.',
    en: 'The file is larger than {{limit}} MB. Remove its pictures or split it.',
  },
  spreadsheetTooManyColumns: {
    vi: 'Danh sách có hơn {{limit}} cột. Hãy xóa các cột không cần.',
    en: 'The list has more than {{limit}} columns. Delete those you do not need.',
  },
  spreadsheetTooManyRows: {
    vi: 'Danh sách có quá nhiều dòng. Mỗi đám cưới có tối đa {{limit}} khách.',
    en: 'The list has too many rows. A wedding holds at most {{limit}} guests.',
  },
};
