export const taskStatus = {
  todo: { vi: 'Cần làm', en: 'To do' },
  doing: { vi: 'Đang làm', en: 'Doing' },
  done: { vi: 'Đã xong', en: 'Done' },
};

export const tasks = {
  title: { vi: 'Công việc', en: 'Tasks' },
  add: { vi: 'Thêm việc', en: 'Add task' },
  edit: { vi: 'Sửa công việc', en: 'Edit task' },
  delete: { vi: 'Xóa công việc', en: 'Delete task' },
  titleField: { vi: 'Tên công việc', en: 'Task' },
  status: { vi: 'Tình trạng', en: 'Status' },
  dueDate: { vi: 'Hạn chót', en: 'Due date' },
  assignee: { vi: 'Người phụ trách', en: 'Assignee' },
  unassigned: { vi: 'Chưa giao', en: 'Unassigned' },
  mine: { vi: 'Của tôi', en: 'Mine' },
  overdue: { vi: 'Quá hạn', en: 'Overdue' },
  markDone: { vi: 'Đã xong: {{title}}', en: 'Done: {{title}}' },
  markOpen: { vi: 'Chưa xong: {{title}}', en: 'Not done: {{title}}' },
  emptyTitle: { vi: 'Bắt đầu từ đâu?', en: 'Where to begin?' },
  emptyMessage: {
    vi: 'Dùng danh sách việc cưới soạn sẵn, từ dạm ngõ đến lại mặt, với hạn tính theo ngày cưới của bạn.',
    en: 'Start from a Vietnamese wedding checklist, dated back from your wedding day.',
  },
  noMatchTitle: { vi: 'Không có việc nào ở đây', en: 'No tasks here' },
  noMatchMessage: {
    vi: 'Xem mục khác hoặc bỏ bớt bộ lọc.',
    en: 'Try another tab or fewer filters.',
  },
  addChecklist: { vi: 'Dùng danh sách gợi ý', en: 'Use the checklist' },
  addChecklistMessage: {
    vi: 'Thêm {{count}} việc gợi ý chưa có trong danh sách, với hạn tính theo ngày cưới.',
    en: 'Adds the {{count}} suggested tasks that you do not have, dated back from the wedding day.',
  },
  checklistAdded: {
    vi: 'Đã thêm {{count}} việc',
    en: 'Added {{count}} tasks',
    enOne: 'Added 1 task',
  },
};

export const due = {
  today: { vi: 'hôm nay', en: 'today' },
  inDays: { vi: 'còn {{count}} ngày', en: 'in {{count}} days', enOne: 'tomorrow' },
  overdueDays: {
    vi: 'quá hạn {{count}} ngày',
    en: '{{count}} days overdue',
    enOne: '1 day overdue',
  },
};
