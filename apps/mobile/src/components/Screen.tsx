import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { Frame, type FrameProps } from './Frame';

/** The root of every screen: a Frame that knows its place in the navigation and titles the page. */
export function Screen(props: Omit<FrameProps, 'inTabs'>): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const inTabs = useNavigationState((state) => state.type === 'tab');
  const first = useNavigationState((state) => state.routes[0]?.key === key);
  const { title } = props;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const goBack = inTabs || first ? undefined : () => navigation.goBack();
  return <Frame {...props} inTabs={inTabs} onBack={props.onBack ?? goBack} />;
}
