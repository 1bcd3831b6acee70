import { EditGroupScreen, NewGroupScreen } from '../../screens/Discover/GroupFormScreens';
import { GroupMembersScreen } from '../../screens/Discover/GroupMembersScreen';
import { GroupScreen } from '../../screens/Discover/GroupScreen';
import { PageAdminsScreen } from '../../screens/Discover/PageAdminsScreen';
import { EditPageScreen, NewPageScreen } from '../../screens/Discover/PageFormScreens';
import { PageScreen } from '../../screens/Discover/PageScreen';
import { SavedScreen } from '../../screens/Discover/SavedScreen';
import { SearchScreen } from '../../screens/Discover/SearchScreen';
import { EditPostScreen } from '../../screens/Feed/EditPostScreen';
import { NewPostScreen } from '../../screens/Feed/NewPostScreen';
import { PostScreen } from '../../screens/Feed/PostScreen';
import { EditProfileScreen } from '../../screens/People/EditProfileScreen';
import { FriendsScreen } from '../../screens/People/FriendsScreen';
import { ProfileScreen } from '../../screens/People/ProfileScreen';
import { SafetyListsScreen } from '../../screens/People/SafetyListsScreen';
import type { RouteTable } from '../routeTable';

export type CommunityParams = {
  Profile: { userId: string };
  EditProfile: undefined;
  Friends: undefined;
  Search: undefined;
  Saved: undefined;
  SafetyLists: undefined;
  NewPost: { groupId?: string; pageId?: string } | undefined;
  Post: { postId: string };
  EditPost: { postId: string };
  NewGroup: undefined;
  Group: { groupId: string };
  EditGroup: { groupId: string };
  GroupMembers: { groupId: string; state?: 'pending' };
  NewPage: undefined;
  Page: { pageId: string };
  EditPage: { pageId: string };
  PageAdmins: { pageId: string };
};

export const communityRoutes: RouteTable<CommunityParams> = {
  Profile: { path: 'people/:userId', component: ProfileScreen },
  EditProfile: { path: 'edit-profile', component: EditProfileScreen },
  Friends: { path: 'friends', component: FriendsScreen },
  Search: { path: 'search', component: SearchScreen },
  Saved: { path: 'saved', component: SavedScreen },
  SafetyLists: { path: 'settings/safety', component: SafetyListsScreen },
  NewPost: { path: 'new-post', component: NewPostScreen },
  Post: { path: 'posts/:postId', component: PostScreen },
  EditPost: { path: 'posts/:postId/edit', component: EditPostScreen },
  NewGroup: { path: 'new-group', component: NewGroupScreen },
  Group: { path: 'groups/:groupId', component: GroupScreen },
  EditGroup: { path: 'groups/:groupId/edit', component: EditGroupScreen },
  GroupMembers: { path: 'groups/:groupId/members', component: GroupMembersScreen },
  NewPage: { path: 'new-page', component: NewPageScreen },
  Page: { path: 'pages/:pageId', component: PageScreen },
  EditPage: { path: 'pages/:pageId/edit', component: EditPageScreen },
  PageAdmins: { path: 'pages/:pageId/admins', component: PageAdminsScreen },
};
