import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { redo, undo } from '../../../store/openDesign/editThunks';

const ZOOM_PER_WHEEL_PIXEL = 0.002;

/** The wheel zooms about the pointer. Ctrl/Cmd+Z undoes, and with Shift (or Ctrl+Y) redoes. */
export function useBrowserControls(canvasRef, viewpoint) {
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      const element = canvasRef.current;

      function zoom(event) {
        event.preventDefault();
        const { left, top } = element.getBoundingClientRect();
        const from = { x: event.clientX - left, y: event.clientY - top };
        viewpoint.move({ from, factor: Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL) });
      }

      function stepHistory(event) {
        const key = event.key?.toLowerCase();
        if (!(event.ctrlKey || event.metaKey) || !['z', 'y'].includes(key) || event.target.matches('input')) return;
        event.preventDefault();
        dispatch(key === 'y' || event.shiftKey ? redo() : undo());
      }

      const stop = new AbortController();
      element.addEventListener('wheel', zoom, { passive: false, signal: stop.signal });
      window.addEventListener('keydown', stepHistory, { signal: stop.signal });
      return () => stop.abort();
    }, [canvasRef, viewpoint, dispatch]),
  );
}
