const ShiftBanner = () => null;

export default ShiftBanner;
