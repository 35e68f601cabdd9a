<resources>
    <color name="blue">#024BAB</color>
    <color name="paper">#FFFFFF</color>
</resources>
