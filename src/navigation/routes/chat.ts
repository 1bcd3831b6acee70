import { ChatDetailsScreen } from '../../screens/Chat/ChatDetailsScreen';
import { ChatScreen } from '../../screens/Chat/ChatScreen';
import { NewChatScreen } from '../../screens/Chat/NewChatScreen';
import { NewGroupChatScreen } from '../../screens/Chat/NewGroupChatScreen';
import type { RouteTable } from '../routeTable';

export type ChatParams = {
  Chat: { conversationId: string };
  ChatDetails: { conversationId: string };
  NewChat: undefined;
  NewGroupChat: undefined;
};

export const chatRoutes: RouteTable<ChatParams> = {
  Chat: { path: 'chats/:conversationId', component: ChatScreen },
  ChatDetails: { path: 'chats/:conversationId/details', component: ChatDetailsScreen },
  NewChat: { path: 'new-chat', component: NewChatScreen },
  NewGroupChat: { path: 'new-chat/group', component: NewGroupChatScreen },
};
