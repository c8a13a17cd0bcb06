<resources>
    <color name="header">#14305A</color>
    <color name="brand">#F4B63F</color>
    <color name="accent">#0B66CC</color>
</resources>
