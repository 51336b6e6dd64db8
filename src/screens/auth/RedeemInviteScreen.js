const RedeemInviteScreen = () => null;

export default RedeemInviteScreen;
