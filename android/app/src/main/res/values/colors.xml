<resources>
    <color name="ground">#F2F2F7</color>
    <color name="tint">#0059D6</color>
    <color name="accent">#0059D6</color>
</resources>
