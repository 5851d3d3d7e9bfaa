import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContent } from '../../api/content';
import { Button, EmptyState, Loaded, Screen } from '../../components';
import { radius } from '../../design';
import { useNav, useParams } from '../../navigation/hooks';
import { ArticleBody } from './ArticleBody';
import { Cover } from './Cover';
import { PostHeading } from './PostHeading';

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNav();
  const params = useParams<'Article'>();
  return (
    <Screen title={t('more.link.Blog')}>
      <Loaded query={useContent('GET /blog')}>
        {({ posts }) => {
          const post = posts.find(({ key }) => key === params.post);
          return post ? (
            <>
              <View style={{ borderRadius: radius.card, overflow: 'hidden' }}>
                <Cover path={post.cover_url} />
              </View>
              <PostHeading post={post} leads />
              <ArticleBody post={post} />
            </>
          ) : (
            <EmptyState
              icon={BookOpen}
              tone="neutral"
              title={t('blog.missingTitle')}
              message={t('blog.missing')}
            >
              <Button label={t('blog.all')} onPress={() => navigation.popTo('Blog')} />
            </EmptyState>
          );
        }}
      </Loaded>
    </Screen>
  );
}
