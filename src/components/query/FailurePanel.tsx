import React from 'react';
import type { Failure } from '../../types/failure';
import StatePanel from '../ui/StatePanel';
import { useFailureView } from './useFailureView';

/** A failure, where there is nothing else to show. */
const FailurePanel: React.FC<{ failure: Failure; onRetry(): void }> = ({
  failure,
  onRetry,
}) => <StatePanel {...useFailureView(failure, onRetry)} />;

export default FailurePanel;
