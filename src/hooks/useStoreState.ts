import { useDispatch, useSelector } from 'react-redux';
import type { AppState, AppStore } from '../store/createStore';

export const useStoreState = useSelector.withTypes<AppState>();
export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
