import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

/** What the maps in front draw. Ordinary queries miss it, as a screen reader would. */
export const onMap = (part: 'map' | 'marker' | 'line') =>
  screen
    .queryAllByTestId('map', {includeHiddenElements: true})
    .filter(map => {
      let picture = map;
      while (picture.props.role !== 'img') {
        picture = picture.parent!;
      }
      return !isHiddenFromAccessibility(picture);
    })
    .flatMap(map =>
      map.findAll(
        ({type, props}) => typeof type === 'string' && props.testID === part,
      ),
    );
