import Toast from 'react-native-toast-message';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import ToastCard from './ToastCard';

const TOAST_CONFIG = {
  app: ({ isVisible, props, hide }) =>
    isVisible ? <ToastCard {...props} onHide={hide} /> : null,
};

export default function ToastHost() {
  const { clearance } = useTabBarLayout();
  return (
    <Toast
      type="app"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={clearance}
    />
  );
}
