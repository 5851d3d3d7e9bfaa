import type { BlogPost } from '@payday/contract';
import { formatFullDay } from '@payday/locales';
import type { ReactElement } from 'react';
import { Stack, Text } from '../../components';
import { FallbackBadge } from '../../components/FallbackBadge';
import { capitalized } from '../../i18n/capitalized';
import { useLanguage } from '../../state/language';

/** `leads` makes it the heading of the article itself. */
export function PostHeading({ post, leads }: { post: BlogPost; leads?: boolean }): ReactElement {
  const language = useLanguage();
  return (
    <Stack gap="xs">
      <FallbackBadge language={post.language} />
      <Text
        variant={leads ? 'title' : 'section'}
        heading={leads ? 2 : undefined}
        lang={post.language}
      >
        {post.title}
      </Text>
      <Text variant="caption" color="muted">
        {capitalized(formatFullDay(post.published_on, language))}
      </Text>
    </Stack>
  );
}
