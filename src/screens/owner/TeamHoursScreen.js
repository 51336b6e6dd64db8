const TeamHoursScreen = () => null;

export default TeamHoursScreen;
