import { buildPreview } from '../../dev/preview/built';

export default () => buildPreview('development');
