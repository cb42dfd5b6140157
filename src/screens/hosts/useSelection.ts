import { useCallback, useState } from 'react';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import type { DetailParams, ScreenProps } from '../../types/routes';

type Selection = DetailParams['Host'];

/**
 * A host opens beside the list on a wide screen, and on top of it on a narrow one.
 * Rotating moves it from the one place to the other.
 */
export function useSelection(
  navigation: ScreenProps<'Hosts'>['navigation'],
  wide: boolean,
) {
  const [selected, setSelected] = useState<Selection>();
  const onTop = () => navigation.getState().routes.slice(1);

  useOnBecomeTrue(wide, () => {
    const [detail, further] = onTop();
    if (detail?.name === 'Host' && !further) {
      setSelected(detail.params as Selection);
      navigation.popToTop();
    }
  });
  useOnBecomeTrue(!wide, () => {
    if (selected && onTop().length === 0) {
      setSelected(undefined);
      navigation.push('Host', selected);
    }
  });

  const select = useCallback(
    (host: Selection) =>
      wide ? setSelected(host) : navigation.navigate('Host', host),
    [navigation, wide],
  );
  return { selected: wide ? selected : undefined, select };
}
