import React, { useContext, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { FormScrollContext } from './useFormScroll';

/** A part of the form that can be scrolled to by any of its ids. */
const ScrollTarget: React.FC<ViewProps & { ids: string[] }> = ({
  ids,
  ...props
}) => {
  const scroll = useContext(FormScrollContext);
  const view = useRef<View>(null);
  useLayoutEffect(() => scroll?.register(view.current!, ids), [scroll, ids]);

  return <View {...props} ref={view} collapsable={false} />;
};

export default ScrollTarget;
