import { userSchema, type User } from '../domain/account/user';
import { markerSchema, type Marker, type MarkerList } from '../domain/markers';
import type { DataSource } from './Api';

export function getUserSource(userId: string): DataSource<User> {
  return { collectionPath: 'users', documentId: userId, parseItem: userSchema.parse };
}

export function getMarkersSource(userId: string, list: MarkerList): DataSource<Marker> {
  return {
    collectionPath: `users/${userId}/${list}`,
    order: ['createdAt', 'desc'],
    parseItem: markerSchema.parse,
  };
}
