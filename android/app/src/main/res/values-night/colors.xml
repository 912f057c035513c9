<resources>
    <color name="ground">#000000</color>
    <color name="accent">#70ADFF</color>
</resources>
