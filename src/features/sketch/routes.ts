import type { Href } from 'expo-router';

export function getLessonHref(id: string): Href {
  return { pathname: '/sketch/[id]', params: { id } };
}
