<resources>
    <color name="primary">#006EC2</color>
    <color name="background">#FFFFFF</color>
</resources>
