import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../api/content';
import { Card, EmptyState, Screen, Stack, Text, Touchable } from '../../components';
import { CardList } from '../../components/CardList';
import { space } from '../../design';
import { useNav } from '../../navigation/hooks';
import { Cover } from './Cover';
import { PostHeading } from './PostHeading';

export function BlogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const blog = useContent('GET /blog');
  return (
    <Screen title={t('more.link.Blog')} scroll={false}>
      <CardList
        query={blog}
        items={blog.data?.posts ?? []}
        empty={
          <EmptyState icon={BookOpen} title={t('blog.emptyTitle')} message={t('blog.empty')} />
        }
        card={(post) => (
          <Card flush>
            <Touchable
              testID="blog-post"
              onPress={() => navigation.navigate('Article', { post: post.key })}
            >
              <Cover path={post.cover_url} />
              <Stack gap="sm" style={{ padding: space.lg }}>
                <PostHeading post={post} />
                <Text color="muted" lang={post.language}>
                  {post.summary}
                </Text>
              </Stack>
            </Touchable>
          </Card>
        )}
      />
    </Screen>
  );
}
