import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has been laid out with an area. */
export default function useMeasuredSize() {
  const [size, setSize] = useState(null);

  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((current) =>
      current?.width === width && current?.height === height ? current : { width, height }
    );
  }, []);

  return [size, handleLayout];
}
