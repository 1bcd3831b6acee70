/** In a text, sections are separated by a blank line, and a section's first line is its heading. */
export const legal = {
  rules: { vi: 'Quy tắc cộng đồng', en: 'Community rules' },
  rulesText: {
    vi: `Tôn trọng nhau
Không quấy rối, đe dọa hay xúc phạm. Không đăng thông tin hoặc hình ảnh của người khác khi họ chưa đồng ý.

Trung thực
Dùng tên và tuổi thật. Nhà cung cấp phải ghi đúng giá và dịch vụ. Không lừa đảo, không gửi tin rác.

Bảo vệ trẻ em
Mai mối chỉ dành cho người từ 18 tuổi. Nghiêm cấm nội dung khiêu dâm và mọi nội dung gây hại cho trẻ em.

Khi có vi phạm
Bạn có thể chặn hoặc báo cáo bất kỳ ai. Kiểm duyệt viên có thể ẩn nội dung hoặc tạm khóa tài khoản. Muốn khiếu nại, hãy viết thư đến {{supportEmail}}.`,
    en: `Respect each other
Do not harass, threaten or insult. Do not post another person’s details or photos without their consent.

Be honest
Use your real name and age. Vendors state their true prices and services. No scams and no spam.

Protect children
Matchmaking is for people aged 18 or over. Sexual content, and anything that harms children, is forbidden.

When rules are broken
You can block or report anyone. Moderators can hide content or suspend an account. To appeal, write to {{supportEmail}}.`,
  },
  privacy: { vi: 'Quyền riêng tư', en: 'Privacy notice' },
  privacyText: {
    vi: `Chúng tôi lưu những gì
Tên, ngày sinh, email hoặc số điện thoại của bạn, cùng những gì bạn tạo trong ứng dụng, kể cả danh sách khách mời. Dữ liệu được lưu trên Google Firebase, có thể ở ngoài Việt Nam. Chúng tôi không bán dữ liệu và không chạy quảng cáo.

Ai xem được
Người dùng khác không thấy ngày sinh, email và số điện thoại của bạn. Kế hoạch cưới chỉ hiện với thành viên. Ai có đường dẫn thiệp đều xem được thiệp. Bạn tự chọn ai xem hồ sơ, bài viết, ảnh và hồ sơ mai mối.

Kiểm duyệt
Khi một nội dung bị báo cáo, kiểm duyệt viên xem được bản sao của nội dung đó.

Quyền của bạn
Trong Cài đặt, bạn có thể tải về dữ liệu của mình hoặc xóa tài khoản. Mọi câu hỏi xin gửi về {{supportEmail}}.`,
    en: `What we store
Your name, birth date, email or phone number, and what you create in the app, guest lists included. Data is stored on Google Firebase, possibly outside Vietnam. We do not sell data or show advertising.

Who can see it
Other users cannot see your birth date, email or phone number. A wedding project is visible only to its members. Anyone with an invitation’s link can see that invitation. You choose who sees your profile, posts, photos and dating profile.

Moderation
When something is reported, moderators can see a copy of it.

Your rights
In Settings you can download your data or delete your account. Send questions to {{supportEmail}}.`,
  },
};
