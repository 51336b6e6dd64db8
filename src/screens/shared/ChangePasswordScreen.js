const ChangePasswordScreen = () => null;

export default ChangePasswordScreen;
