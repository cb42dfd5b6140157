<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#0A6DB0</color>
    <color name="icon_ground">#0A6DB0</color>
    <bool name="light_page">true</bool>
</resources>
